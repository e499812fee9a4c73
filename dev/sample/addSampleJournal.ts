import type {AppContainer} from '@/shared/container/appContainer';

export async function addSampleJournal(_container: AppContainer): Promise<void> {}
