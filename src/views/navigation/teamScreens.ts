import { AccountScreen } from '../account/AccountScreen';
import { DeleteAccountScreen } from '../deleteAccount/DeleteAccountScreen';
import { InviteScreen } from '../invite/InviteScreen';
import { MembersScreen } from '../members/MembersScreen';
import { SubscriptionScreen } from '../subscription/SubscriptionScreen';
import { UpgradeScreen } from '../upgrade/UpgradeScreen';
import type { ScreenGroup } from './screenGroup';

export const teamScreens: ScreenGroup = {
  stack: {
    Account: AccountScreen,
    DeleteAccount: DeleteAccountScreen,
    Invite: InviteScreen,
    Members: MembersScreen,
    Subscription: SubscriptionScreen,
    Upgrade: UpgradeScreen,
  },
};
