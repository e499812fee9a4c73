import type {AccountDependencies} from './accounts/accountModule';
import type {AlertDependencies} from './alerts/alertModule';
import type {CoreDependencies} from './coreDependencies';
import type {FeedDependencies} from './feeds/feedModule';
import type {ViewerDependencies} from './viewer/viewerModule';

export type Dependencies = CoreDependencies &
  AccountDependencies &
  AlertDependencies &
  FeedDependencies &
  ViewerDependencies;
