import { LIMITS } from '@coachplan/domain';
import { RecordingPresets, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { createQueue } from '../tasks.js';
import { takeAudio } from './audio.js';
import { discardTemporary } from './mediaFiles';

const BITS_PER_SECOND = 64_000;
const TICK_MS = 250;
const SHORTEST_SECONDS = 0.5;

// An iPhone can't play WebM, so a browser records AAC too if it can.
const BROWSER_FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm'];

/** AAC in an M4A on both phones. */
export const VOICE_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BITS_PER_SECOND,
  web: {
    mimeType: BROWSER_FORMATS.find((format) => globalThis.MediaRecorder?.isTypeSupported(format)),
    bitsPerSecond: BITS_PER_SECOND,
  },
};

export const NOT_CAPTURING = { phase: 'idle', seconds: 0 };

// Asking sends an Android app to the background for a moment, even when it has the permission.
const mayRecord = async () =>
  (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;

/**
 * Makes voice notes with an expo-audio recorder. `onChange` gets { phase, seconds }, and `phase` is
 * 'idle', 'starting', 'recording', or 'stopped' while a note waits to be taken.
 */
export function createVoiceCapture(recorder, onChange) {
  const inTurn = createQueue();
  let state = NOT_CAPTURING;
  let isWanted = false;
  let startedAt, ticker, fileUri;

  function set(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  const elapsed = () => Math.min((Date.now() - startedAt) / 1000, LIMITS.voiceSeconds);

  async function stopRecorder() {
    if (state.phase !== 'recording') return;
    clearInterval(ticker);
    set({ phase: 'stopped', seconds: elapsed() });
    try {
      await recorder.stop();
      fileUri = recorder.uri;
    } catch {
      // A phone's recorder is released with its screen, and has stopped by itself.
      set({ seconds: 0 });
    }
  }

  /** Stops the microphone, and keeps what it heard. */
  const halt = () => inTurn(stopRecorder);

  function tick() {
    if (elapsed() >= LIMITS.voiceSeconds) halt();
    else set({ seconds: elapsed() });
  }

  async function begin() {
    if (!(await mayRecord())) return { denied: true };
    // The finger may have lifted to answer the system's question.
    if (!isWanted) return {};
    await takeAudio(halt, { recording: true });
    await recorder.prepareToRecordAsync(VOICE_OPTIONS);
    recorder.record();
    fileUri = recorder.uri;
    startedAt = Date.now();
    ticker = setInterval(tick, TICK_MS);
    set({ phase: 'recording' });
    return {};
  }

  /** Ends the note. Gives { fileUri, durationSec }, or null if there is none worth sending. */
  function take() {
    isWanted = false;
    return inTurn(async () => {
      await stopRecorder();
      const note = { fileUri, durationSec: Math.max(1, Math.round(state.seconds)) };
      const isWorthSending = state.seconds >= SHORTEST_SECONDS;
      fileUri = null;
      set(NOT_CAPTURING);
      if (!isWorthSending) discardTemporary(note.fileUri);
      return isWorthSending ? note : null;
    });
  }

  return {
    /** Gives { denied }. */
    start() {
      isWanted = true;
      return inTurn(async () => {
        if (state.phase !== 'idle') return {};
        set({ phase: 'starting' });
        try {
          return await begin();
        } catch (cause) {
          throw new Error('The microphone could not start. Another app may be using it.', { cause });
        } finally {
          if (state.phase === 'starting') set(NOT_CAPTURING);
        }
      });
    },
    halt,
    take,
    discard: async () => discardTemporary((await take())?.fileUri),
  };
}
