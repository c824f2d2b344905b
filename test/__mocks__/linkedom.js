// Only in Node, BudouX imports this DOM for HTML that we never give it. Jest cannot load it.
module.exports = {};
