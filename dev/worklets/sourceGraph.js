const path = require('node:path');

const { parseSync, traverse } = require('@babel/core');

function parseProgram(source) {
  const options = { babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } };
  let program;
  traverse(parseSync(source, options), {
    Program(programPath) {
      program = programPath;
    },
  });
  return program;
}

/**
 * Follows names across ES modules. Nodes are Babel paths.
 *
 * @param {Record<string, string>} sources Source text by relative POSIX file name.
 */
function createSourceGraph(sources) {
  const programs = new Map(
    Object.entries(sources).map(([fileName, source]) => [fileName, parseProgram(source)]),
  );
  const fileNames = new Map([...programs].map(([fileName, program]) => [program, fileName]));

  function resolveExport(program, name) {
    for (const statement of program.get('body')) {
      if (statement.isExportDefaultDeclaration() && name === 'default') {
        return resolveValue(statement.get('declaration'));
      }
      if (!statement.isExportNamedDeclaration() || !statement.node.source) continue;
      const specifier = statement.node.specifiers.find(({ exported }) => exported.name === name);
      if (specifier?.local) return resolveImport(statement, specifier.local.name);
    }
    if (program.scope.hasOwnBinding(name)) return resolveBinding(program.scope.getBinding(name));
    const reExports = program.get('body').filter((statement) => statement.isExportAllDeclaration());
    return reExports.map((item) => resolveImport(item, name)).find(({ node }) => node) ?? {};
  }

  function resolveImport(declaration, name) {
    const specifier = declaration.node.source.value;
    if (!specifier.startsWith('.')) return { packageName: specifier };
    const baseName = path.posix.join(fileNames.get(declaration.parentPath), '..', specifier);
    const program = programs.get(`${baseName}.js`) ?? programs.get(`${baseName}/index.js`);
    return program ? resolveExport(program, name) : {};
  }

  function resolveBinding({ path: declaration, kind }) {
    if (kind === 'module') {
      return resolveImport(declaration.parentPath, declaration.node.imported?.name ?? 'default');
    }
    if (declaration.isFunctionDeclaration() || declaration.isClassDeclaration()) {
      return { node: declaration };
    }
    const isInitialized = declaration.node.init && declaration.get('id').isIdentifier();
    return isInitialized ? resolveValue(declaration.get('init')) : {};
  }

  /**
   * Returns the `node` that defines an expression's value, or the `packageName` that it comes
   * from. The result has neither for a value known only at run time, such as a parameter.
   */
  function resolveValue(expression) {
    if (expression.isIdentifier()) {
      const binding = expression.scope.getBinding(expression.node.name);
      return binding ? resolveBinding(binding) : {};
    }
    if (expression.node.callee?.name === 'useCallback') {
      return resolveValue(expression.get('arguments.0'));
    }
    return expression.isFunction() || expression.isObjectExpression() ? { node: expression } : {};
  }

  return { programs, resolveValue };
}

module.exports = { createSourceGraph };
