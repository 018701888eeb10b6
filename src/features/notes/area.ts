import type { AreaUi } from '../areas/types';

export const notesArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
