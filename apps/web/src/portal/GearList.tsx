import { useState } from 'react';
import { gearKindLabel } from '@bikeskilog/core/format';
import { ESTIMATE_STATE_CHIPS } from '@bikeskilog/core/shop';
import { Section, SelectableRow } from '../common/Layout';
import { Chip, QueryFallback } from '../common/Status';
import { POLLING_OPTIONS, useListGearQuery } from './api';

interface GearListProps {
  selectedId: string | null;
  onSelect(gearId: string): void;
}

export function GearList(props: GearListProps) {
  const [search, setSearch] = useState('');
  return (
    <Section title="Linked gear">
      <div className="field">
        <input
          type="search"
          aria-label="Search linked gear"
          placeholder="Search by customer or gear"
          maxLength={60}
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
      </div>
      <SearchResults {...props} search={search.trim()} />
    </Section>
  );
}

function SearchResults({ search, selectedId, onSelect }: GearListProps & { search: string }) {
  const query = useListGearQuery(search, POLLING_OPTIONS);
  if (!query.data || query.error) return <QueryFallback query={query} />;
  const { gear, truncated } = query.data;

  if (gear.length === 0) {
    return (
      <p className="secondary">
        {search
          ? 'No linked gear matches this search.'
          : 'No gear is linked yet. A customer gets a link code in the app, under Shops in their gear’s History.'}
      </p>
    );
  }
  return (
    <>
      <ul className="group">
        {gear.map((item) => (
          <SelectableRow
            key={item.id}
            title={item.name}
            detail={`${item.ownerName} · ${gearKindLabel(item)}`}
            trailing={item.latestEstimateState && <Chip {...ESTIMATE_STATE_CHIPS[item.latestEstimateState]} />}
            isSelected={item.id === selectedId}
            onSelect={() => onSelect(item.id)}
          />
        ))}
      </ul>
      {truncated && <p className="detail">These are the latest {gear.length}. Search to find the others.</p>}
    </>
  );
}
