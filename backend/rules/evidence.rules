// An author writes only a result's inputs. Its figures are in the post's `card`, which only the server writes.
function isBacktestEvidence(evidence) {
  return hasExactly(evidence, ['kind', 'mix', 'from', 'to', 'rebalance'])
    && evidence.mix.matches('[0-9]{6}:[0-9.]{1,6}(,[0-9]{6}:[0-9.]{1,6}){0,9}')
    && isDate(evidence.from)
    && isDate(evidence.to)
    && evidence.rebalance in ['none', 'quarterly', 'yearly'];
}

function isDcaEvidence(evidence) {
  return hasExactly(evidence, ['kind', 'fundCode', 'indexCode', 'amountFen', 'every', 'from', 'to'])
    && evidence.fundCode.matches('[0-9]{6}')
    && (evidence.indexCode == null || evidence.indexCode.matches('[A-Za-z0-9][A-Za-z0-9./_-]{0,39}'))
    && isIntIn(evidence.amountFen, 1, 1000000000000)
    && evidence.every in ['weekly', 'biweekly', 'monthly']
    && isDate(evidence.from)
    && isDate(evidence.to);
}

function isFundsEvidence(evidence) {
  return hasExactly(evidence, ['kind', 'fundCodes', 'period'])
    && isIntIn(evidence.fundCodes.size(), 1, 4)
    && areFundCodes(evidence.fundCodes)
    && evidence.period in ['1m', '3m', '6m', 'ytd', '1y', '3y', '5y', 'all', 'manager'];
}

function isPortfolioEvidence(evidence) {
  return hasExactly(evidence, ['kind', 'ownerId', 'portfolioId']) && isId(evidence.ownerId) && isId(evidence.portfolioId);
}

function isEvidence(evidence) {
  return evidence.kind == 'backtest' ? isBacktestEvidence(evidence)
    : evidence.kind == 'dca' ? isDcaEvidence(evidence)
    : evidence.kind == 'funds' ? isFundsEvidence(evidence)
    : evidence.kind == 'portfolio' && isPortfolioEvidence(evidence);
}
