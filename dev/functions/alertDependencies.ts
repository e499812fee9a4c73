import axios from 'axios';
import type {AlertDependencies} from '../../functions/alerts/alertModule';
import type {DevAddresses} from '../addresses';

export function createDevAlertDependencies({devServerUrl}: DevAddresses): AlertDependencies {
  return {
    pushSender: {
      async send(token, payload) {
        await axios.post(`${devServerUrl}/pushes/${token}`, payload);
        return 'sent';
      },
    },
  };
}
