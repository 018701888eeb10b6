// Metro bundles all that a module re-exports, which for Lucide is every icon it has.
// This turns each named import of an icon into an import of that icon's own file.
const fs = require('node:fs');
const path = require('node:path');

const PACKAGE = 'lucide-react-native';
const index = fs.readFileSync(path.join(require.resolve(PACKAGE), '../../esm', `${PACKAGE}.mjs`), 'utf8');

/** From every name of an icon, old ones included, to its module. */
const ICON_MODULES = new Map(
  [...index.matchAll(/export \{(.+)\} from '\.\/(icons\/.+)\.mjs'/g)].flatMap(([, names, file]) =>
    names.match(/(?<=default as )\w+/g).map((name) => [name, `${PACKAGE}/${file}`]),
  ),
);

/** @param {typeof import('@babel/core')} babel */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(declaration) {
      if (declaration.node.source.value !== PACKAGE) return;
      const imports = declaration.node.specifiers.map((specifier) => {
        const icon = ICON_MODULES.get(specifier.imported?.name);
        if (!icon)
          throw declaration.buildCodeFrameError(`${specifier.local.name} is not an icon of ${PACKAGE}`);
        return types.importDeclaration(
          [types.importDefaultSpecifier(specifier.local)],
          types.stringLiteral(icon),
        );
      });
      declaration
        .replaceWithMultiple(imports)
        .forEach((added) => declaration.scope.registerDeclaration(added));
    },
  },
});
