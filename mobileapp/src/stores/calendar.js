import { create } from 'zustand';
import { deviceDate } from './deviceDate';

const readClock = () => ({ today: deviceDate(), clockTime: new Date().toTimeString().slice(0, 5) });

/** The phone's date and time, and the date that Today and Workout show. */
export const useCalendarStore = create((set) => ({
  ...readClock(),
  viewedDate: readClock().today,
  followsToday: true,

  viewDate: (viewedDate) =>
    set({ ...readClock(), viewedDate, followsToday: viewedDate === readClock().today }),
  viewToday: () => set({ ...readClock(), viewedDate: readClock().today, followsToday: true }),

  // The viewed date stays put at midnight, so that the meals never change under a finger.
  advanceClock: () => set(readClock()),
  comeForward: () =>
    set(({ followsToday, viewedDate }) => {
      const clock = readClock();
      return { ...clock, viewedDate: followsToday ? clock.today : viewedDate };
    }),
}));
