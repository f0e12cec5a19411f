import { type ReactNode, useState } from 'react';

import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  ErrorNotice,
  Intro,
  ListRow,
  ProgressBar,
  RowCard,
  ScrollBody,
  Section,
  StackHeader,
  TintedIcon,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ExportType } from '../../lib/export/buildExportFile';
import { selectProfile } from '../../store/account/accountSelectors';
import { exportData } from '../../store/account/exportData';

export function ExportDataScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isSkater = useAppSelector(selectProfile).role === 'skater';
  const [progress, setProgress] = useState(0);
  const { run, isRunning, errorMessage } = useAsyncAction((type: ExportType) =>
    dispatch(exportData(type, setProgress)),
  );

  return (
    <SignedInScreen
      header={<StackHeader title="Export my data" />}
      footer={
        isRunning ? (
          <ProgressBar label="Preparing your file" ratio={progress} />
        ) : (
          errorMessage && <ErrorNotice message={errorMessage} />
        )
      }
    >
      <ScrollBody>
        <Intro
          title="Take a copy"
          message="Save it or send it wherever you like. Anyone who gets the file can read it."
        />
        <RowCard>
          <ListRow
            title="Everything"
            subtitle={
              isSkater ? 'Your profile, links and whole log, as JSON' : 'Your profile and links, as JSON'
            }
            leading={<TintedIcon name="archive" />}
            onPress={() => run('everything')}
          />
        </RowCard>
        {isSkater && (
          <Section title="For a spreadsheet">
            <RowCard>
              <ListRow
                title="Marks"
                subtitle="One row for each element you marked, as CSV"
                leading={<TintedIcon name="checkmark-circle" tone="success" />}
                onPress={() => run('marks')}
              />
              <ListRow
                title="Drills"
                subtitle="One row for each drill, as CSV"
                leading={<TintedIcon name="repeat" tone="success" />}
                onPress={() => run('drills')}
              />
              <ListRow
                title="Scores"
                subtitle="One row for each score, as CSV"
                leading={<TintedIcon name="ribbon" tone="success" />}
                onPress={() => run('scores')}
              />
            </RowCard>
          </Section>
        )}
      </ScrollBody>
    </SignedInScreen>
  );
}
