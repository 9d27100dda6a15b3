/** A Babel plugin that turns Metro's `require.context(directory)` into a call that Jest can run. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('@/test/native/support/require-context')
          .createRequireContext(__dirname, ${call.node.arguments[0]})
      `);
    },
  },
});
