import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { completeReview } from '../../store/writes/review';
import { Button, Screen, Section, Text, useToast } from '../common';
import { formatActivityCount } from '../gear/wearText';
import { NothingPending } from '../quiver/NothingPending';
import { hasDateError, LastServiceFields } from './LastServiceFields';
import { ReviewGearStep } from './ReviewGearStep';
import { useReview } from './useReview';

const TITLE = 'Review history';

/** Ends a history import. Nothing is written before the last step is finished. */
export function ReviewScreen() {
  const account = useAccount();
  const showToast = useToast();
  const review = useReview();
  const [step, setStep] = useState<'gear' | 'services'>('gear');
  const releaseGuard = useLeaveGuard(review.isDirty);

  const finish = useAction(async () => {
    await completeReview(account, { activities: review.activities, groups: review.groups, plans: review.buildPlans() });
    showToast(`${formatActivityCount(review.activities.length)} reviewed`);
    releaseGuard();
    goBack();
  });

  if (review.activities.length === 0) {
    return (
      <Screen title={TITLE}>
        <NothingPending
          icon="history"
          title="Nothing to review"
          message="Imported history waits here until you give it gear."
        />
      </Screen>
    );
  }

  if (step === 'gear') {
    const footer = review.assignsOwnGear ? (
      <Button label="Next: last services" onPress={() => setStep('services')} />
    ) : (
      <Button
        label={review.unassignedCount > 0 ? 'Finish without gear' : 'Finish'}
        kind={review.unassignedCount > 0 ? 'secondary' : 'primary'}
        busy={finish.busy}
        onPress={finish.run}
      />
    );
    return (
      <Screen key={step} title={TITLE} footer={footer}>
        <ReviewGearStep review={review} />
      </Screen>
    );
  }

  const plans = review.buildPlans();
  const hasError = plans.some((plan) => hasDateError(plan, account.clock.now()));
  return (
    <Screen
      key={step}
      title={TITLE}
      onBack={() => setStep('gear')}
      footer={<Button label="Finish" disabled={hasError} busy={finish.busy} onPress={finish.run} />}
    >
      <Text kind="headline">When was each part last serviced?</Text>
      <Text tone="secondary">
        Only what came after that day counts. “Never” counts all of your history, and “Not sure” counts from when you
        began tracking the gear here.
      </Text>
      {plans.map((plan) => (
        <Section key={plan.wear.gear.id} title={plan.wear.gear.name}>
          <LastServiceFields plan={plan} onAnswer={review.setAnswer} />
        </Section>
      ))}
    </Screen>
  );
}
