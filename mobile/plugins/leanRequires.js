/**
 * A Babel plugin for expo-router, which is published as CommonJS. As it stands, each of its files copies all
 * of React's exports and brings in all of react-native-web. This way it takes only what it names.
 */
module.exports = ({ template }) => ({
  visitor: {
    // It sorts route names, which are plain ASCII, and loading a collator for that takes a tenth of the start.
    CallExpression(call) {
      const {
        callee,
        arguments: [other],
      } = call.node;
      if (callee.property?.name !== 'localeCompare') return;
      call.replaceWith(
        template.expression.ast`((a, b) => (a < b ? -1 : +(a > b)))(${callee.object}, ${other})`,
      );
    },
    Program(program) {
      for (const { path, referencePaths } of Object.values(program.scope.bindings)) {
        if (!path.isVariableDeclarator() || !path.node.init) continue;
        const library = /^(?:__import\w+\()?require\("(react|react-native)"\)/.exec(
          path.get('init').getSource(),
        )?.[1];
        const uses = referencePaths.map(({ parentPath }) => parentPath);
        if (!library || !uses.every((use) => use.isMemberExpression({ computed: false }))) continue;
        for (const use of uses)
          use.replaceWith(template.expression.ast(sourceOf(library, use.node.property.name)));
        path.remove();
      }
    },
  },
});

function sourceOf(library, name) {
  if (library === 'react-native') return `require('react-native-web/dist/exports/${name}').default`;
  return name === 'default' ? "require('react')" : `require('react').${name}`;
}
