import { useState } from 'react';
import type { Draft } from '../../../../api/questionImports';

const FILTERS = {
  All: () => true,
  Ready: (draft: Draft) => !draft.questionId && draft.warnings.length === 0,
  'Needs a look': (draft: Draft) => !draft.questionId && draft.warnings.length > 0,
  Added: (draft: Draft) => draft.questionId !== null,
};

type FilterName = keyof typeof FILTERS;

/** A draft stays listed until a filter is chosen again, so that it does not vanish while it is edited. */
export function useDraftFilter(drafts: Draft[]) {
  const [filter, setFilter] = useState<{ name: FilterName; ids?: Set<number> }>({ name: 'All' });
  const choices = (Object.keys(FILTERS) as FilterName[]).flatMap(name => {
    const count = drafts.filter(FILTERS[name]).length;
    return count > 0 || name === filter.name ? { value: name, label: `${name} ${count}` } : [];
  });
  return {
    visibleDrafts: drafts.filter(draft => filter.ids?.has(draft.id) ?? true),
    chipBarProps: {
      choices,
      value: filter.name,
      onChange: (name: FilterName) =>
        setFilter({ name, ids: new Set(drafts.filter(FILTERS[name]).map(draft => draft.id)) }),
    },
  };
}
