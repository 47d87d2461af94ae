import Joi from "joi";

export const text = Joi.string();
export const whole = Joi.number().integer();
export const textOrNull = text.empty(["", null]).optional().default(null);
export const wholeOrZero = whole.empty(null).optional().default(0);

/** Razorpay writes an empty object as `[]` or `null`, or leaves it out. */
export function details(keys: Joi.SchemaMap) {
  return Joi.object(keys).empty([Joi.array(), null]).optional().default({});
}

export function collectionOf<Entity>(shape: Joi.ObjectSchema<Entity>) {
  return Joi.object<{ items: Entity[] }>({ items: Joi.array().items(shape.optional()) });
}

export const toInstant = (unixSeconds: number) => new Date(unixSeconds * 1000);
