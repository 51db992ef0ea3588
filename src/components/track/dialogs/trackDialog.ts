/** The steps of Track's one sheet. */
export type TrackDialog =
  | {
      step: 'location';
      /** Called once access has been granted from the sheet. */
      onReady?(): void;
    }
  | {
      step:
        | 'backgroundLocation'
        | 'notifications'
        | 'liveNotice'
        | 'riderStatus'
        | 'statusBeforeStop'
        | 'statusBeforeLiveOff'
        | 'interrupted'
        | 'save'
        | 'discard';
    };
