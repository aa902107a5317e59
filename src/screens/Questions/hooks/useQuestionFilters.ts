import { useState } from 'react';
import type { QuestionFilters } from '../../../api/questions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

export function useQuestionFilters() {
  const [filters, setFilters] = useState<QuestionFilters>({});
  const appliedFilters = { ...filters, search: useDebouncedValue(filters.search) || undefined };
  return {
    filters,
    setFilters,
    appliedFilters,
    isFiltered: Object.values(appliedFilters).some(Boolean),
  };
}
