import {
  collapseWhitespace,
  MAX_TRY_COUNT,
  parseElementCode,
  type ParseOptions,
  parseTryCount,
  splitElementList,
} from '@edgemark/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { DrillSuggestions } from '../../components/drills/DrillSuggestions';
import { CodeField } from '../../components/elements/CodeField';
import { SignedInScreen } from '../../components/sync/SignedInScreen';
import {
  Button,
  Chip,
  ChipGroup,
  FieldMessage,
  ScrollBody,
  StackHeader,
  TextField,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/storeHooks';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useCurrentSeason } from '../../hooks/useSeason';
import { formatCode } from '../../lib/format/skating';
import type { ScreenProps } from '../../lib/routes';
import { selectSkaterLink } from '../../store/links/linkSelectors';

const TRY_PRESETS = [5, 10, 20, 50];

export function DrillSetupScreen({ navigation, route }: ScreenProps<'DrillSetup'>): ReactNode {
  const { skaterId } = route.params;
  const isOwner = useIsOwner(skaterId);
  const skaterName = useAppSelector((state) => selectSkaterLink(state, skaterId)?.skaterName);
  const parseOptions: ParseOptions = { season: useCurrentSeason(), usage: 'plan' };
  const [codeText, setCodeText] = useState(route.params.code ?? '');
  const [tryCountText, setTryCountText] = useState('10');

  const parsed = parseElementCode(codeText, parseOptions);
  const code = parsed.status === 'valid' ? parsed.code : undefined;
  const plannedTries = parseTryCount(tryCountText);
  const plan = code && plannedTries ? { skaterId, code, plannedTries } : undefined;

  return (
    <SignedInScreen
      header={<StackHeader title="New drill" subtitle={isOwner ? undefined : `For ${skaterName}`} />}
      footer={
        <Button
          label={plan ? `Start ${plan.plannedTries} × ${formatCode(plan.code)}` : 'Start'}
          accessibilityLabel="Start"
          icon="play"
          isDisabled={!plan}
          onPress={() => plan && navigation.replace('Drill', { ...plan, id: randomUUID() })}
        />
      }
    >
      <ScrollBody>
        <CodeField
          label="Element"
          options={parseOptions}
          text={codeText}
          onChangeText={setCodeText}
          onSubmit={(text) => setCodeText(collapseWhitespace(text))}
        />
        {splitElementList(codeText).length > 1 && <FieldMessage message="A drill has one element." />}
        <TextField
          label="Tries"
          value={tryCountText}
          onChangeText={setTryCountText}
          keyboardType="number-pad"
          selectTextOnFocus
          errorMessage={plannedTries ? undefined : `Type a whole number from 1 to ${MAX_TRY_COUNT}.`}
        />
        <ChipGroup>
          {TRY_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={String(preset)}
              accessibilityLabel={`${preset} tries`}
              isSelected={preset === plannedTries}
              onPress={() => setTryCountText(String(preset))}
            />
          ))}
        </ChipGroup>
        <DrillSuggestions skaterId={skaterId} selectedCode={code} onSelect={setCodeText} />
      </ScrollBody>
    </SignedInScreen>
  );
}
