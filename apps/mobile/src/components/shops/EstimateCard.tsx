import { StyleSheet, View } from 'react-native';
import type { ShopEstimate } from '@bikeskilog/core/api';
import { deviceDay } from '@bikeskilog/core/format';
import { ESTIMATE_STATE_CHIPS, formatMoney } from '@bikeskilog/core/shop';
import { space } from '../../constants/theme';
import { useAccount, useAppSelector, useFormat, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { answerEstimate, type EstimateAnswer } from '../../store/writes/shops';
import { Button, ButtonRow, Chip, Group, Hint, Row, Text, useDialog, useToast } from '../common';

export function EstimateCard({ estimate }: { estimate: ShopEstimate }) {
  const { shopName, items, total, currency, state } = estimate;
  const gearName = useRecord('gear', estimate.gearId)?.name ?? 'Removed gear';
  const format = useFormat();

  return (
    <Group role="group" aria-label={`Estimate from ${shopName} for ${gearName}`}>
      <Row
        title={shopName}
        detail={`${gearName} · ${format.day(deviceDay(estimate.createdAt))}`}
        trailing={<Chip {...ESTIMATE_STATE_CHIPS[state]} />}
      />
      <View style={styles.block}>
        {items.map((item, index) => (
          <View key={index} accessible style={styles.line}>
            <Text style={styles.description}>{item.desc}</Text>
            <Text kind="strong" style={styles.price}>
              {formatMoney(item.price, currency)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.block}>
        <View accessible style={[styles.line, styles.total]}>
          <Text kind="label">Total</Text>
          <Text kind="figure">{formatMoney(total, currency)}</Text>
        </View>
        {state === 'pending' && <AnswerButtons estimate={estimate} />}
      </View>
    </Group>
  );
}

function AnswerButtons({ estimate }: { estimate: ShopEstimate }) {
  const account = useAccount();
  const isOnline = useAppSelector((state) => state.sync.online);
  const { confirm } = useDialog();
  const showToast = useToast();

  const questions = {
    approve: {
      title: `Approve ${formatMoney(estimate.total, estimate.currency)}?`,
      message: `${estimate.shopName} can then start the work. You cannot undo this in the app.`,
      action: 'Approve',
    },
    decline: {
      title: 'Decline this estimate?',
      message: `${estimate.shopName} will see your answer. You cannot undo this in the app.`,
      action: 'Decline',
      destructive: true,
    },
  };

  const { run, busy } = useAction(async (answer: EstimateAnswer) => {
    if (!(await confirm(questions[answer]))) return;
    await answerEstimate(account, estimate.id, answer);
    showToast(answer === 'approve' ? 'Estimate approved' : 'Estimate declined');
  });
  const disabled = busy || !isOnline;

  return (
    <>
      <ButtonRow>
        <Button label="Decline" kind="secondary" disabled={disabled} onPress={() => run('decline')} />
        <Button label="Approve" disabled={disabled} onPress={() => run('approve')} />
      </ButtonRow>
      {!isOnline && <Hint icon="cloud-off-outline">You need a connection to answer an estimate.</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, padding: 14 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.lg },
  total: { alignItems: 'center', flexWrap: 'wrap' },
  description: { flex: 1, minWidth: 0 },
  price: { fontVariant: ['tabular-nums'] },
});
