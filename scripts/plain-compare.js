// A Babel plugin that turns `a.localeCompare(b)` into a comparison of code units. The router compares
// a few ASCII route names that way, for which a browser would load its collation tables at every start.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      const { callee, arguments: others } = path.node;
      if (callee.property?.name !== "localeCompare") return;
      path.replaceWith(
        template.expression.ast`((a, b) => (a > b) - (a < b))(${callee.object}, ${others[0]})`,
      );
    },
  },
});
