import { useState } from 'react';
import { planLastServices, type LastServiceAnswers, type LastServicePlan } from '@bikeskilog/core/wear';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { applyLastServicePlan } from '../../store/writes/review';
import { Button, MissingScreen, Screen, Text } from '../common';
import { useGearWear } from '../gear/useWear';
import { hasDateError, LastServiceFields } from './LastServiceFields';

export function LastServicesScreen({ gearId }: { gearId: string }) {
  const account = useAccount();
  const gearWear = useGearWear(gearId);
  const [answers, setAnswers] = useState<LastServiceAnswers>({});
  const releaseGuard = useLeaveGuard(Object.values(answers).some((answer) => answer?.kind === 'date'));
  const save = useAction(async (plan: LastServicePlan) => {
    await applyLastServicePlan(account, plan);
    releaseGuard();
    goBack(`/gear/${gearId}`);
  });
  if (!gearWear) return <MissingScreen what="gear" />;

  const { gear, records } = gearWear;
  const nowMs = account.clock.now();
  const plan = planLastServices({ gear, records, imported: [], answers, nowMs });
  return (
    <Screen
      title="Last-service dates"
      footer={
        <Button label="Save" disabled={hasDateError(plan, nowMs)} busy={save.busy} onPress={() => save.run(plan)} />
      }
    >
      <Text tone="secondary">{`Each date is added to the history of ${gear.name}, and the part counts from the day after.`}</Text>
      <LastServiceFields plan={plan} onAnswer={(partId, answer) => setAnswers({ ...answers, [partId]: answer })} />
    </Screen>
  );
}
