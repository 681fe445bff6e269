import { addListener, type ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Notification } from '@/services/api/types';

import { noticeRaised, pushReceived, type Notice } from '../actions';
import type { AppDispatch, AppStore, RootState } from '../types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload) => void,
): void {
  const dispatch = useAppDispatch();
  const handlePayload = useEffectEvent(listener);
  useEffect(
    () => dispatch(addListener({ actionCreator, effect: ({ payload }) => handlePayload(payload) })),
    [dispatch, actionCreator],
  );
}

export function useNoticeListener(listener: (notice: Notice) => void): void {
  useActionListener(noticeRaised, listener);
}

/** Calls `listener` for each new notification that the user's preferences allow as a push. */
export function usePushListener(listener: (notification: Notification) => void): void {
  useActionListener(pushReceived, listener);
}
