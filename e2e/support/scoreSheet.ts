import { COMPONENT_NAMES } from '@edgemark/domain';

import { expect } from './fixtures';

/** Starts on the coach's Skaters tab, for a skater who has no score yet. */
export async function openScoreSheet(phone, skater) {
  await phone.openSkater(skater);
  await phone.tapControl(/^Clair de Lune · /);
  phone.tapCount = 0;
  await phone.tapControl('Score this run-through');
  await phone.tapInSheet('Senior women', 'radio');
}

/** Grades each element +2 and each component 5.00, which gives a component score of 19.95. */
export async function fillScoreSheet(phone, elementCount = 1) {
  for (let index = 0; index < elementCount; index += 1) await phone.tapControl('GOE +2', 'radio');
  for (const name of COMPONENT_NAMES) {
    await phone.tapControl(`${name} 5`, 'radio');
    await phone.tapControl(`${name} 5.00`, 'radio');
  }
}

export async function scoreRunThrough(phone, skater, elementCount = 1) {
  await openScoreSheet(phone, skater);
  await fillScoreSheet(phone, elementCount);
  await phone.tapControl('Save score');
  await expect(phone.getButton('Correct score')).toBeVisible();
}
