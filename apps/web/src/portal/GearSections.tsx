import type { LinkedGearDetail } from '@bikeskilog/core/api';
import { deviceDay, formatDay, formatHours, partLabel, STATUS_LABELS } from '@bikeskilog/core/format';
import { ESTIMATE_STATE_CHIPS, formatMoney } from '@bikeskilog/core/shop';
import { RowText, Section } from '../common/Layout';
import { Chip } from '../common/Status';

export function PartsSection({ parts }: Pick<LinkedGearDetail, 'parts'>) {
  return (
    <Section title="Parts">
      {parts.length === 0 && <p className="secondary">The customer tracks no parts on this gear.</p>}
      <ul className="group" hidden={parts.length === 0}>
        {parts.map((part) => (
          <li key={part.id} className={`row stack part tone-${part.status}`}>
            <div className="spread">
              <strong>{partLabel(part)}</strong>
              <Chip label={STATUS_LABELS[part.status]} tone={part.status} />
            </div>
            <div className="wear-bar" aria-hidden>
              <div style={{ width: `${Math.min(100, (100 * part.wearHours) / part.intervalHours)}%` }} />
            </div>
            <p className="detail">
              {formatHours(part.wearHours).value} of {formatHours(part.intervalHours).text}
            </p>
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function HistorySection({ services, nowMs }: Pick<LinkedGearDetail, 'services'> & { nowMs: number }) {
  return (
    <Section title="History">
      {services.length === 0 && <p className="secondary">No service has been logged yet.</p>}
      <ul className="group" hidden={services.length === 0}>
        {services.map(({ id, kind, date, note, shopName, partLabels }) => {
          const kindLabel = kind === 'inspection' ? 'Inspection' : 'Service';
          return (
            <li key={id} className="row">
              <RowText
                title={partLabels.length > 0 ? `${kindLabel}: ${partLabels.join(', ')}` : kindLabel}
                detail={`${formatDay(date, 'medium', nowMs)} · ${shopName ?? 'Logged by the customer'}`}
              />
              {note && <p className="service-note">{note}</p>}
            </li>
          );
        })}
      </ul>
    </Section>
  );
}

export function EstimatesSection({ estimates, nowMs }: Pick<LinkedGearDetail, 'estimates'> & { nowMs: number }) {
  if (estimates.length === 0) return null;
  const formatInstant = (instant: string) => formatDay(deviceDay(instant), 'medium', nowMs);
  return (
    <Section title="Estimates">
      {estimates.map(({ id, items, total, currency, state, createdAt, respondedAt }) => (
        <article key={id} className="group">
          <div className="row spread">
            <RowText
              title={`Sent ${formatInstant(createdAt)}`}
              detail={respondedAt ? `Answered ${formatInstant(respondedAt)}` : 'Waiting for the customer'}
            />
            <Chip {...ESTIMATE_STATE_CHIPS[state]} />
          </div>
          <ul className="row stack">
            {items.map(({ desc, price }, index) => (
              <li key={index} className="spread">
                <span>{desc}</span>
                <span className="price">{formatMoney(price, currency)}</span>
              </li>
            ))}
          </ul>
          <div className="row">
            <EstimateTotal total={total} currency={currency} />
          </div>
        </article>
      ))}
    </Section>
  );
}

export function EstimateTotal({ total, currency }: { total: number; currency: string }) {
  return (
    <p className="spread">
      <span className="label">Total</span>
      <span className="figure">{formatMoney(total, currency)}</span>
    </p>
  );
}
