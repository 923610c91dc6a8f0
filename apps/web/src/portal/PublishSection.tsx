import { useState } from 'react';
import type { LinkedGearDetail } from '@bikeskilog/core/api';
import { Section } from '../common/Layout';
import { EstimateForm } from './EstimateForm';
import { WorkForm } from './WorkForm';

const TABS = [
  { kind: 'service', label: 'Work order' },
  { kind: 'inspection', label: 'Inspection' },
  { kind: 'estimate', label: 'Estimate' },
] as const;

type Tab = (typeof TABS)[number];

interface PublishSectionProps {
  gear: LinkedGearDetail;
  currency: string;
}

/** All three forms stay mounted, so that switching tabs keeps what was typed. */
export function PublishSection(props: PublishSectionProps) {
  const [activeTab, setActiveTab] = useState<Tab>(TABS[0]);
  return (
    <Section title="Publish">
      <div role="tablist" aria-label="What to publish" className="tabs">
        {TABS.map((tab) => (
          <button
            key={tab.kind}
            type="button"
            role="tab"
            aria-selected={tab === activeTab}
            onClick={() => setActiveTab(tab)}
          >
            {tab.label}
          </button>
        ))}
      </div>
      {TABS.map((tab) => (
        <PublishPanel key={tab.kind} {...props} tab={tab} hidden={tab !== activeTab} />
      ))}
    </Section>
  );
}

function PublishPanel({ gear, currency, tab, hidden }: PublishSectionProps & { tab: Tab; hidden: boolean }) {
  // Used as the form's key: each publication mounts an empty form with a new id.
  const [publishedCount, setPublishedCount] = useState(0);
  const [showsSuccess, setShowsSuccess] = useState(false);

  function handlePublished() {
    setPublishedCount((count) => count + 1);
    setShowsSuccess(true);
  }

  return (
    <div
      role="tabpanel"
      aria-label={tab.label}
      className="stack"
      hidden={hidden}
      onInput={() => setShowsSuccess(false)}
    >
      {tab.kind === 'estimate' ? (
        <EstimateForm key={publishedCount} gear={gear} currency={currency} onPublished={handlePublished} />
      ) : (
        <WorkForm key={publishedCount} gear={gear} kind={tab.kind} onPublished={handlePublished} />
      )}
      {showsSuccess && (
        <p role="status" className="notice tone-ok">
          {tab.label} published. {gear.ownerName} can see it in the app.
        </p>
      )}
    </div>
  );
}
