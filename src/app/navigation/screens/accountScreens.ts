import {SignInScreen} from '@/features/account/ui/signIn/SignInScreen';
import type {StackScreens} from '../stackScreens';

export const accountScreens: StackScreens = {SignIn: SignInScreen};
