import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler } from "kysely";
import type { PluginTransformQueryArgs } from "kysely";

/**
 * Names are camelCase here and snake_case in PostgreSQL. Kysely's plugin would copy each query's
 * whole tree to rename them, so it is left only the rows, and the dialect renames as it writes SQL.
 */
class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }

  nameInDatabase(name: string) {
    return this.snakeCase(name);
  }
}

export const camelCaseRows = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string) {
    return super.sanitizeIdentifier(camelCaseRows.nameInDatabase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
