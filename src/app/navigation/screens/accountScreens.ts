import {SignInScreen} from '@/features/account/ui/signIn/SignInScreen';
import {AccountScreen} from '../../screens/AccountScreen';
import type {StackScreens} from '../stackScreens';

export const accountScreens: StackScreens = {SignIn: SignInScreen, Account: AccountScreen};
