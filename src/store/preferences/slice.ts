import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProductId, UnitSystem } from '../../utils/records/types';
import { accountClosed, accountOpened } from '../actions';

/** The preferred product for each purpose. */
export type ProductChoices = Record<string, ProductId>;
/** Percent, as printed on the user's container. */
export type ProductStrengths = Partial<Record<ProductId, number>>;

export interface AccountPreferences {
  initials: string;
  memberViewPropertyIds: string[];
  productChoicesByPoolId: Record<string, ProductChoices>;
  productStrengthsByPoolId: Record<string, ProductStrengths>;
  areRemindersEnabled: boolean;
  /** Epoch milliseconds by pool id. */
  retestReminders: Record<string, number>;
  selectedPoolId: string | null;
  /** A choice that the server has not stored yet. */
  pendingUnitSystem: UnitSystem | null;
}

export interface PersistedPreferences {
  /** Applies to an account that has not chosen one. */
  unitSystem: UnitSystem;
  byUserId: Record<string, AccountPreferences>;
}

export interface PreferencesState extends PersistedPreferences {
  userId: string | null;
  hasSeenSafetyNotes: boolean;
}

export const DEFAULT_ACCOUNT_PREFERENCES: AccountPreferences = {
  initials: '',
  memberViewPropertyIds: [],
  productChoicesByPoolId: {},
  productStrengthsByPoolId: {},
  areRemindersEnabled: false,
  retestReminders: {},
  selectedPoolId: null,
  pendingUnitSystem: null,
};

const initialState: PreferencesState = {
  unitSystem: 'us',
  byUserId: {},
  userId: null,
  hasSeenSafetyNotes: false,
};

/** Returns a case reducer that changes the preferences of the signed-in account. */
function reduceAccount<Payload>(update: (account: AccountPreferences, payload: Payload) => void) {
  return (state: PreferencesState, action: PayloadAction<Payload>): void => {
    const account = state.userId === null ? undefined : state.byUserId[state.userId];
    if (account) {
      update(account, action.payload);
    }
  };
}

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    regionDetected(state, action: PayloadAction<UnitSystem>) {
      state.unitSystem = action.payload;
    },
    unitSystemChanged: reduceAccount((account, units: UnitSystem) => {
      account.pendingUnitSystem = units;
    }),
    // A choice that was made during the request stays pending.
    unitSystemPushed: reduceAccount((account, units: UnitSystem) => {
      if (account.pendingUnitSystem === units) {
        account.pendingUnitSystem = null;
      }
    }),
    safetyNotesAcknowledged(state) {
      state.hasSeenSafetyNotes = true;
    },
    accountPreferencesErased(state, { payload: userId }: PayloadAction<string>) {
      delete state.byUserId[userId];
    },
    initialsRemembered: reduceAccount((account, initials: string) => {
      account.initials = initials;
    }),
    memberViewToggled: reduceAccount((account, propertyId: string) => {
      const { memberViewPropertyIds: ids } = account;
      account.memberViewPropertyIds = ids.includes(propertyId)
        ? ids.filter((id) => id !== propertyId)
        : [...ids, propertyId];
    }),
    productChosen: reduceAccount(
      (account, choice: { poolId: string; purpose: string; productId: ProductId }) => {
        const choices = (account.productChoicesByPoolId[choice.poolId] ??= {});
        choices[choice.purpose] = choice.productId;
      },
    ),
    productStrengthChanged: reduceAccount(
      (account, change: { poolId: string; productId: ProductId; strengthPercent: number }) => {
        const strengths = (account.productStrengthsByPoolId[change.poolId] ??= {});
        strengths[change.productId] = change.strengthPercent;
      },
    ),
    remindersToggled: reduceAccount((account, areEnabled: boolean) => {
      account.areRemindersEnabled = areEnabled;
    }),
    retestReminderSet: reduceAccount(
      (account, { poolId, fireAtMs }: { poolId: string; fireAtMs: number | null }) => {
        if (fireAtMs === null) {
          delete account.retestReminders[poolId];
        } else {
          account.retestReminders[poolId] = fireAtMs;
        }
      },
    ),
    poolSelected: reduceAccount((account, poolId: string | null) => {
      account.selectedPoolId = poolId;
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload: { user } }) => {
        state.userId = user.id;
        state.byUserId[user.id] ??= DEFAULT_ACCOUNT_PREFERENCES;
      })
      .addCase(accountClosed, (state) => {
        state.userId = null;
        state.hasSeenSafetyNotes = false;
      }),
});

export const preferencesReducer = slice.reducer;
export const {
  accountPreferencesErased,
  initialsRemembered,
  memberViewToggled,
  poolSelected,
  productChosen,
  productStrengthChanged,
  regionDetected,
  remindersToggled,
  retestReminderSet,
  safetyNotesAcknowledged,
  unitSystemChanged,
  unitSystemPushed,
} = slice.actions;
