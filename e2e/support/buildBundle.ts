import { METRO_PORT } from '../../dev/emulators/config';

/** Requests the bundle once, so that no test spends its timeout on Metro's first build. */
export default async function buildBundle() {
  const origin = `http://localhost:${METRO_PORT}`;
  const html = await (await fetch(origin)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(origin + bundlePath);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro responded with status ${response.status}: ${body}`);
}
