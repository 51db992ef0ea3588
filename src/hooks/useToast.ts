import { useCallback } from 'react';

import { showToast, type Toast } from '@/store/toastSlice';

import { useAppDispatch } from './useAppStore';

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (message, tone = 'success') => void dispatch(showToast({ message, tone })),
    [dispatch],
  );
}
