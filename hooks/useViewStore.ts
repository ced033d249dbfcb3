import { create } from 'zustand';

import type { StatusFilter } from '@/domain/batch-list';

/** How the tabs are filtered and laid out. It lasts until the app ends. */
interface ViewState {
  searchText: string;
  statusFilter: StatusFilter;
  includeArchived: boolean;
  taskView: 'calendar' | 'list';
  isMonthExpanded: boolean;
}

export const useViewStore = create<ViewState>(() => ({
  searchText: '',
  statusFilter: 'all',
  includeArchived: false,
  taskView: 'calendar',
  isMonthExpanded: false,
}));
