import type {Dependencies} from '../../functions/dependencies';

export async function seedCommunity(_dependencies: Dependencies): Promise<void> {}
