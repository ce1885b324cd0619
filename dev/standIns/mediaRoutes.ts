import { json, raw, Router, type Request, type RequestHandler } from 'express';
import { number, object, string } from 'yup';
import { FILE_RULES } from '../../domain/files';
import { httpError } from './httpErrors';
import type { MediaFolder } from './mediaFolder';
import { UNKNOWN_TYPE } from './readFormat';

const RULES = Object.values(FILE_RULES);
const MAX_BYTES = Math.max(...RULES.map(rule => rule.maxBytes));
/** Anything else is served as a download, so that no upload can run as a page. */
const SHOWN_TYPES = RULES.flatMap(rule => rule.contentTypes);
const CACHING = { public: 'public, max-age=31536000, immutable', private: 'no-store' };
const FILE_ROUTE = '/:kind/:id';

const visibilityField = string()
  .label('visibility')
  .required()
  .oneOf(['public', 'private'] as const);
const onPhoneSchema = object({
  visibility: visibilityField,
  contentType: string().required(),
  bytes: number().required().integer().positive(),
  durationSec: number().min(0).nullable().default(null),
  sha256: string().required(),
  uri: string().required(),
});

const pathOf = ({ params }: Request) => `${params.kind}/${params.id}`;

/** `identify` gives the user id in an ID token, and rejects a token that is not good. */
export function mediaRoutes(
  folder: MediaFolder,
  identify: (token: string) => Promise<string>,
): Router {
  const signedIn: RequestHandler = async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
    response.locals.userId = await identify(token).catch(() => {
      throw httpError(401, 'A valid ID token is needed.');
    });
    next();
  };

  const upload: RequestHandler = async (request, response) => {
    const visibility = visibilityField.validateSync(request.query.visibility);
    if (!request.body?.length) throw httpError(400, 'The file is empty.');
    const path = await folder.put({
      bytes: request.body,
      uploaderId: response.locals.userId,
      visibility,
    });
    // An uploader who has cancelled will never learn the path.
    if (response.destroyed) await folder.remove(path);
    else response.json({ path });
  };

  const recordOnPhone: RequestHandler = async (request, response) => {
    const { uri, ...file } = onPhoneSchema.validateSync(request.body, { stripUnknown: true });
    const path = await folder.putOnPhone({ ...file, uploaderId: response.locals.userId }, uri);
    response.json({ path });
  };

  const remove: RequestHandler = async (request, response) => {
    const path = pathOf(request);
    const file = await folder.inspect(path);
    if (file && file.uploaderId !== response.locals.userId) {
      throw httpError(403, 'Only its uploader can remove a file.');
    }
    if (folder.isSealed(path)) throw httpError(403, 'A submitted file cannot be removed.');
    await folder.remove(path);
    response.sendStatus(204);
  };

  const serve: RequestHandler = async (request, response) => {
    const path = pathOf(request);
    const file = await folder.inspect(path);
    const place = folder.locate(path);
    if (!file || !place) throw httpError(404, 'There is no such file.');
    const { expires, signature } = request.query;
    if (file.visibility === 'private' && !folder.admits(path, Number(expires), String(signature))) {
      throw httpError(403, 'A private file opens only through an unexpired link.');
    }
    response.sendFile(place, {
      // The store is inside `.local`.
      dotfiles: 'allow',
      headers: {
        'Cache-Control': CACHING[file.visibility],
        'Content-Type': SHOWN_TYPES.includes(file.contentType) ? file.contentType : UNKNOWN_TYPE,
        'X-Content-Type-Options': 'nosniff',
      },
    });
  };

  return Router()
    .post('/', signedIn, raw({ type: () => true, limit: MAX_BYTES }), upload)
    .post('/on-phone', signedIn, json(), recordOnPhone)
    .delete(FILE_ROUTE, signedIn, remove)
    .get(FILE_ROUTE, serve);
}
