import { json, Router } from 'express';
import { object, string } from 'yup';
import type { Sms } from '../readInbox';

const INBOX_SIZE = 1000;
const smsSchema = object({ phone: string().required(), text: string().required() });

/** A plus that was not escaped arrives in a query as a space. */
const digitsOf = (phone: string) => phone.replace(/\D/g, '');

export function smsRoutes(onSms?: (sms: Sms) => void): Router {
  let inbox: Sms[] = [];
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
