import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Pairing } from '../../types/keys';
import { Stack, StepCard, Text } from '../common';

const STEPS = ['find', 'tap', 'confirm'] as const;

const PairingSteps = ({ pairing }: { pairing: Pairing | null }) => {
  const { t } = useTranslation();
  const { platform } = useServices().device;
  // The car does not say when the card was tapped, so the last two steps go together.
  const [first, later] =
    pairing?.step === 'tapCard'
      ? (['done', 'current'] as const)
      : (['current', 'waiting'] as const);
  return (
    <Stack>
      {STEPS.map((step, index) => {
        const state = index === 0 ? first : later;
        return (
          <StepCard
            key={step}
            number={index + 1}
            title={t(`keys.pair.${step}.title`)}
            state={state}
          >
            {state === 'current' && (
              <Text color="muted">{t(`keys.pair.${step}.message`)}</Text>
            )}
          </StepCard>
        );
      })}
      {platform === 'android' && !pairing && (
        <Text variant="label" color="muted" center>
          {t('keys.pair.androidHint')}
        </Text>
      )}
    </Stack>
  );
};

export default PairingSteps;
