import type { ReactNode } from 'react';

import { AppVersion } from '../../components/account/AppVersion';
import {
  AppText,
  BrandCard,
  BrandHeading,
  type IconName,
  ListRow,
  RowCard,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  TintedIcon,
} from '../../components/ui';

const SECTIONS: Record<string, { icon: IconName; title: string; text: string }[]> = {
  'What is stored': [
    { icon: 'stats-chart', title: 'Training records', text: 'Programs, run-throughs, drills and scores.' },
    { icon: 'create', title: 'Notes', text: 'What you write on a mark, and what a coach writes on a score.' },
    { icon: 'mail', title: 'Your email', text: 'Only to sign you in and to reset your password.' },
    {
      icon: 'finger-print',
      title: 'Names and identifiers',
      text: 'Your name, your username, an account number and a random code for notifications on this phone.',
    },
  ],
  'Who sees it': [
    {
      icon: 'people',
      title: 'Coaches that a skater accepts',
      text: 'They read the whole log, notes too. Remove a coach and that stops at once. If their phone is offline, its copy locks within a day.',
    },
    {
      icon: 'search',
      title: 'Other coaches',
      text: 'They see only a skater’s name and username, and only if they type one of them exactly.',
    },
    {
      icon: 'server',
      title: 'The people who run Edgemark',
      text: 'They keep your data on Google’s Firebase servers, so that it reaches your other phones and your coach.',
    },
  ],
  'You decide': [
    { icon: 'download', title: 'Take a copy', text: 'Export everything from Account whenever you like.' },
    {
      icon: 'trash',
      title: 'Delete it all',
      text: 'Deleting your account removes your data for good. If you are not sure, ask a parent or another adult you trust.',
    },
  ],
};

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <ScrollBody>
        <BrandCard header={<BrandHeading overline="In short" title="A log belongs to its skater" />}>
          <AppText>
            Edgemark has no ads, no tracking and no analytics. Nothing records how you use the app.
          </AppText>
        </BrandCard>
        {Object.entries(SECTIONS).map(([sectionTitle, rows]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            <RowCard>
              {rows.map(({ icon, title, text }) => (
                <ListRow key={title} title={title} subtitle={text} leading={<TintedIcon name={icon} />} />
              ))}
            </RowCard>
          </Section>
        ))}
        <AppVersion />
      </ScrollBody>
    </Screen>
  );
}
