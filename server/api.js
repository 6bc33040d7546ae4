import { randomUUID } from 'node:crypto';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { guardCustomerRoutes, guardStaffRoutes } from './core/access.js';
import { replyWithError } from './core/error-replies.js';
import { describeError } from './core/errors.js';
import { rateLimited } from './core/rates.js';
import { compileValidator } from './core/validation.js';
import { serveWebApp } from './core/web-app.js';
import { VERSION, WEB_FOLDER } from './package-info.js';

const bearer = { type: 'http', scheme: 'bearer' };

/** One line for each request, once it is answered. */
class RequestLog extends LogController {
	incomingRequest() {}

	requestCompleted(error, request, reply) {
		const line = { req: request, res: reply, err: error ?? undefined, responseTime: reply.elapsedTime };
		reply.log[error ? 'error' : 'info'](line, 'request completed');
	}
}

export function createApp(settings, logStream) {
	return Fastify({
		logger: {
			level: settings.LOG_LEVEL,
			stream: logStream,
			// The route's pattern, since a query string can hold a search or a position.
			serializers: {
				req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
				err: describeError,
			},
			// Without a message of its own, the logger would take the error's.
			hooks: {
				logMethod(args, write) {
					write.apply(this, args[0]?.err && args[1] === args[0].err.message ? [args[0], 'failed'] : args);
				},
			},
		},
		logController: new RequestLog(),
		genReqId: (request) => /^[\w-]{8,64}$/.exec(request.headers['x-request-id'] ?? '')?.[0] ?? randomUUID(),
		trustProxy: settings.TRUSTED_PROXIES ?? false,
		requestTimeout: 600_000,
		frameworkErrors: replyWithError,
	});
}

/** Mounts every area's routes under /api, and the web app beside them. */
export async function mountRoutes(app, ctx) {
	app.setValidatorCompiler(compileValidator);
	app.setSerializerCompiler(serializerCompiler);
	app.setErrorHandler(replyWithError);
	for (const name of ['session', 'userId', 'staff']) app.decorateRequest(name, null);

	// Many clients send the JSON content type on a POST that has no body.
	const parseJson = app.getDefaultJsonParser('error', 'error');
	app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
		body ? parseJson(request, body, done) : done(null, undefined),
	);

	// Made once here: Fastify's own plugin makes it anew for every request.
	const setSecurityHeaders = helmet({
		contentSecurityPolicy: {
			directives: {
				imgSrc: ["'self'", 'data:', 'blob:'],
				connectSrc: ["'self'", 'data:', 'blob:'],
				upgradeInsecureRequests: null,
			},
		},
	});
	app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, done));
	await app.register(cookie);
	await app.register(multipart);
	await app.register(swagger, {
		openapi: {
			info: { title: 'Insurance Claims', version: VERSION },
			servers: [{ url: '/api' }],
			components: { securitySchemes: { customer: bearer, staff: bearer } },
		},
		transform: jsonSchemaTransform,
	});
	await app.register(mountApi, { prefix: '/api', ctx });
	await serveWebApp(app, WEB_FOLDER);
}

async function mountApi(api, { ctx }) {
	await api.register(compress, {
		threshold: 1400,
		globalDecompression: false,
		brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
	});
	await api.register(rateLimit, {
		global: false,
		max: ctx.settings.REQUESTS_PER_MINUTE,
		errorResponseBuilder: (_request, { ttl }) => rateLimited(Math.ceil(ttl / 1000)),
	});
	api.addHook('onRequest', async (request, reply) => {
		reply.headers({ 'cache-control': 'no-store', 'x-request-id': request.id });
	});
	api.addHook('onRequest', api.rateLimit());

	const mount = (guard, kind) => async (scope) => {
		guard(scope, ctx);
		for (const [name, area] of Object.entries(ctx.areas)) {
			await scope.register(async (areaScope) => {
				areaScope.addHook('onRoute', (route) => (route.schema.tags = [name]));
				await area[kind]?.(areaScope, ctx);
			});
		}
	};
	await api.register(mount(guardCustomerRoutes, 'routes'));
	await api.register(mount(guardStaffRoutes, 'staffRoutes'), { prefix: '/staff' });
}
