import { createSlice } from '@reduxjs/toolkit';
import { DAY_MS } from '../config/constants';

// The server repeats an unacknowledged notification for at most 7 days.
const RECEIPT_RETENTION_MS = 8 * DAY_MS;

/** The ids of the notifications that were shown, and the queue of the in-app banner. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: { receivedAtById: {}, banners: [] },
  reducers: {
    recordReceipt(state, { payload: { id, receivedAt } }) {
      const recentEntries = Object.entries(state.receivedAtById).filter(
        ([, time]) => receivedAt - time < RECEIPT_RETENTION_MS,
      );
      state.receivedAtById = { ...Object.fromEntries(recentEntries), [id]: receivedAt };
    },
    enqueueBanner(state, { payload: notification }) {
      state.banners.push(notification);
    },
    dismissBanner(state, { payload: id }) {
      state.banners = state.banners.filter(banner => banner.id !== id);
    },
    clearBanners(state) {
      state.banners = [];
    },
  },
  selectors: {
    selectIsReceived: (state, id) => id in state.receivedAtById,
    selectBanners: state => state.banners,
  },
});

export const { recordReceipt, enqueueBanner, dismissBanner, clearBanners } = inboxSlice.actions;
export const { selectIsReceived, selectBanners } = inboxSlice.selectors;
