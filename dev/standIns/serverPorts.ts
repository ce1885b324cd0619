import type { Ports, SmsService } from '../../functions/src/ports';
import type { StackAddress } from '../stack/addresses';
import { webOrigin } from '../stack/environment';
import { clockOf } from './clock';
import { mediaFolderOf } from './mediaFolder';

const smsToInbox = (stack: StackAddress): SmsService => ({
  async send(phone, text) {
    const response = await fetch(`${webOrigin(stack)}/stand-ins/sms`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ phone, text }),
    });
    if (!response.ok) throw new Error(`The SMS inbox answered ${response.status}.`);
  },
});

export const standInPorts = (stack: StackAddress): Required<Ports> => ({
  now: clockOf(stack).now,
  sms: smsToInbox(stack),
  media: mediaFolderOf(stack),
});
