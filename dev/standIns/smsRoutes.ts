import { json, Router } from 'express';
import { object, string } from 'yup';
import type { Millis } from '../../domain/time';

export interface SentSms {
  phone: string;
  text: string;
  sentAt: Millis;
}

const INBOX_SIZE = 1000;
const smsSchema = object({ phone: string().required(), text: string().required() });

/** A plus that was not escaped arrives in a query as a space. */
const digitsOf = (phone: string) => phone.replace(/\D/g, '');

export function smsRoutes(onSms?: (sms: SentSms) => void): Router {
  let inbox: SentSms[] = [];
  return Router()
    .post('/', json(), (request, response) => {
      const { phone, text } = smsSchema.validateSync(request.body);
      const sms = { phone, text, sentAt: Date.now() };
      inbox = [sms, ...inbox].slice(0, INBOX_SIZE);
      onSms?.(sms);
      response.sendStatus(204);
    })
    .get('/', ({ query: { phone } }, response) => {
      response.json(inbox.filter(sms => !phone || digitsOf(sms.phone) === digitsOf(String(phone))));
    });
}
