const javascript = `
  eqeqeq no-array-constructor no-case-declarations no-empty no-fallthrough no-prototype-builtins
  no-regex-spaces no-useless-constructor no-var prefer-const prefer-rest-params prefer-spread`;

const typescript = `
  ban-ts-comment no-dynamic-delete no-empty-object-type no-extraneous-class no-invalid-void-type
  no-namespace no-non-null-asserted-nullish-coalescing no-unnecessary-type-constraint
  no-unsafe-function-type prefer-literal-enum-member unified-signatures`;

const typed = `
  await-thenable no-array-delete no-base-to-string no-deprecated no-duplicate-type-constituents
  no-explicit-any no-floating-promises no-for-in-array no-generated-empty-object-type
  no-implied-eval no-meaningless-void-operator no-misused-spread no-mixed-enums
  no-non-null-assertion no-redundant-type-constituents no-require-imports
  no-unnecessary-boolean-literal-compare no-unnecessary-condition
  no-unnecessary-template-expression no-unnecessary-type-annotations no-unnecessary-type-arguments
  no-unnecessary-type-assertion no-unnecessary-type-conversion no-unnecessary-type-parameters
  no-unsafe-argument no-unsafe-assignment no-unsafe-call no-unsafe-class-instance-assignment
  no-unsafe-enum-assignment no-unsafe-enum-comparison no-unsafe-member-access no-unsafe-never
  no-unsafe-return no-unsafe-unary-minus only-throw-error prefer-promise-reject-errors
  prefer-reduce-type-parameter prefer-return-this-type related-getter-setter-pairs require-await
  restrict-comparison-operands restrict-plus-operands unbound-method`;

/** What typescript-eslint's strict preset asks for, beyond Oxlint's own correctness rules. */
export const strictRules = { ...errors(javascript), ...errors(typescript, "typescript/") };

/** The part of that preset that needs types, which tests don't have. */
export const typedRules = {
  ...errors(typed, "typescript/"),
  "typescript/no-misused-promises": ["error", { checksVoidReturn: { attributes: false } }],
  "typescript/restrict-template-expressions": [
    "error",
    { allowAny: false, allowBoolean: false, allowNullish: false, allowRegExp: false },
  ],
  "typescript/return-await": ["error", "error-handling-correctness-only"],
};

function errors(names, plugin = "") {
  return Object.fromEntries(names.match(/\S+/g).map((name) => [plugin + name, "error"]));
}
