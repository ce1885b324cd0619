import type { Ports, SmsService } from '../../functions/src/ports';
import { createSpeechRecognizer } from '../../functions/src/speech/createSpeechRecognizer';
import { createServerBilling } from '../billing/serverBilling';
import { postJson } from '../postJson';
import { getPushUrl } from '../pushClient';
import { getSpeechModelsDirectory } from '../speech/modelsDirectory';
import type { StackAddress } from '../stack/addresses';
import { webOrigin } from '../stack/environment';
import { clockOf } from './clock';
import { mediaFolderOf } from './mediaFolder';

const smsToInbox = (stack: StackAddress): SmsService => ({
  async send(phone, text) {
    const response = await postJson(`${webOrigin(stack)}/stand-ins/sms`, { phone, text });
    if (!response.ok) throw new Error(`The SMS inbox answered ${response.status}.`);
  },
});

const createPushSender = (stack: StackAddress): Required<Ports>['push'] => ({
  async send(token, message) {
    const { ok, status } = await postJson(getPushUrl(webOrigin(stack), token), message);
    if (status === 410) return 'unregistered';
    if (!ok) throw new Error(`The push stand-in answered HTTP ${status}.`);
    return 'sent';
  },
});

export const standInPorts = (stack: StackAddress): Required<Ports> => ({
  now: clockOf(stack).now,
  sms: smsToInbox(stack),
  media: mediaFolderOf(stack),
  push: createPushSender(stack),
  billing: createServerBilling(webOrigin(stack)),
  speech: createSpeechRecognizer(getSpeechModelsDirectory()),
});
