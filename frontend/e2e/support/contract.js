/** Checks the app's requests against the OpenAPI file. With no type checker, this catches drift. */
const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');

const openapi = require('../../../backend/openapi.json');

const ajv = addFormats(new Ajv({ strict: false, logger: false }));
const validatorByOperationId = new Map();

// A literal segment wins over a parameter, as in the server's router.
const ROUTES = Object.keys(openapi.paths)
  .sort((first, second) => first.split('{').length - second.split('{').length)
  .map((template) => ({
    template,
    pattern: new RegExp(`^${template.replace(/{[^}]+}/g, '[^/]+')}$`),
  }));

function getBodyValidator({ operationId, requestBody }) {
  if (!validatorByOperationId.has(operationId)) {
    const { schema } = requestBody.content['application/json'];
    const closedSchema = {
      ...schema,
      unevaluatedProperties: false,
      components: openapi.components,
    };
    validatorByOperationId.set(operationId, ajv.compile(closedSchema));
  }
  return validatorByOperationId.get(operationId);
}

/** Returns a description of how a Playwright request breaks the contract, or undefined. */
function findContractViolation(request) {
  const { pathname, searchParams } = new URL(request.url());
  const route = ROUTES.find(({ pattern }) => pattern.test(pathname));
  const operation = openapi.paths[route?.template]?.[request.method().toLowerCase()];
  const requestName = `${request.method()} ${pathname}`;
  if (!operation) return `${requestName} is not in openapi.json`;

  const unknownParameter = [...searchParams.keys()].find(
    (name) => !operation.parameters?.some((parameter) => parameter.name === name),
  );
  if (unknownParameter) return `${requestName} has no parameter ${unknownParameter}`;

  if (!operation.requestBody?.content['application/json']) return undefined;
  const validateBody = getBodyValidator(operation);
  if (validateBody(request.postDataJSON())) return undefined;
  return `${requestName} has an invalid body: ${JSON.stringify(validateBody.errors)}`;
}

module.exports = { findContractViolation };
