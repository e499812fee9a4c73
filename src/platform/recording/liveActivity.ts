import notifee, {AndroidImportance} from 'react-native-notify-kit';
import type {LiveActivity} from '@/shared/services/recordingServices';
import NativeLiveActivity from '../specs/NativeLiveActivity';

const REMINDER_ID = 'recording-reminder';

export const liveActivity: LiveActivity = {
  update: ({title, distance, movingTime, speed, isPaused}) =>
    NativeLiveActivity.update(title, distance, movingTime, speed, isPaused),
  async end() {
    await Promise.all([NativeLiveActivity.end(), notifee.cancelNotification(REMINDER_ID)]);
  },
  async showReminder(title, body) {
    const channelId = await notifee.createChannel({
      id: REMINDER_ID,
      name: 'Recording reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: REMINDER_ID,
      title,
      body,
      android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    });
  },
  clearReminder: () => notifee.cancelNotification(REMINDER_ID),
};
