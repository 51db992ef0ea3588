import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone: 'success' | 'warning' | 'danger';
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_state, action: PayloadAction<Toast>) => action.payload,
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
