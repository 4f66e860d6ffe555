import methodConjoint from "@/assets/hints/method-conjoint.md";
import methodDuoTrio from "@/assets/hints/method-duo-trio.md";
import methodMatching from "@/assets/hints/method-matching.md";
import methodPairedComparison from "@/assets/hints/method-paired-comparison.md";
import methodPairedDifference from "@/assets/hints/method-paired-difference.md";
import methodPairedPreference from "@/assets/hints/method-paired-preference.md";
import methodQda from "@/assets/hints/method-qda.md";
import methodRanking from "@/assets/hints/method-ranking.md";
import methodScoring from "@/assets/hints/method-scoring.md";
import methodSd from "@/assets/hints/method-sd.md";
import methodTriangle from "@/assets/hints/method-triangle.md";
import panelForgottenPin from "@/assets/hints/panel-forgotten-pin.md";
import panelSession from "@/assets/hints/panel-session.md";
import resultAnova from "@/assets/hints/result-anova.md";
import resultCount from "@/assets/hints/result-count.md";
import resultCritical from "@/assets/hints/result-critical.md";
import resultDPrime from "@/assets/hints/result-d-prime.md";
import resultFriedman from "@/assets/hints/result-friedman.md";
import resultInterval from "@/assets/hints/result-interval.md";
import resultMatches from "@/assets/hints/result-matches.md";
import resultOrders from "@/assets/hints/result-orders.md";
import resultP from "@/assets/hints/result-p.md";
import resultPairs from "@/assets/hints/result-pairs.md";
import resultPartWorths from "@/assets/hints/result-part-worths.md";
import resultPd from "@/assets/hints/result-pd.md";
import resultPreferenceScale from "@/assets/hints/result-preference-scale.md";
import resultResponses from "@/assets/hints/result-responses.md";
import serving from "@/assets/hints/serving.md";
import setupAdjectives from "@/assets/hints/setup-adjectives.md";
import setupAlpha from "@/assets/hints/setup-alpha.md";
import setupAttribute from "@/assets/hints/setup-attribute.md";
import setupAttributes from "@/assets/hints/setup-attributes.md";
import setupCodes from "@/assets/hints/setup-codes.md";
import setupCriterion from "@/assets/hints/setup-criterion.md";
import setupEffect from "@/assets/hints/setup-effect.md";
import setupFactors from "@/assets/hints/setup-factors.md";
import setupName from "@/assets/hints/setup-name.md";
import setupNoPreference from "@/assets/hints/setup-no-preference.md";
import setupNote from "@/assets/hints/setup-note.md";
import setupOrder from "@/assets/hints/setup-order.md";
import setupPairScale from "@/assets/hints/setup-pair-scale.md";
import setupPurpose from "@/assets/hints/setup-purpose.md";
import setupReference from "@/assets/hints/setup-reference.md";
import setupSamples from "@/assets/hints/setup-samples.md";
import setupScoreRange from "@/assets/hints/setup-score-range.md";
import setupSeed from "@/assets/hints/setup-seed.md";
import setupSidedness from "@/assets/hints/setup-sidedness.md";
import setupSimilarityLimit from "@/assets/hints/setup-similarity-limit.md";
import setupTarget from "@/assets/hints/setup-target.md";
import setupVariant from "@/assets/hints/setup-variant.md";
import type { HintId } from "@/lib/study/hint-ids";

export const HINT_ASSETS: Record<HintId, number> = {
  "method-conjoint": methodConjoint,
  "method-duo-trio": methodDuoTrio,
  "method-matching": methodMatching,
  "method-paired-comparison": methodPairedComparison,
  "method-paired-difference": methodPairedDifference,
  "method-paired-preference": methodPairedPreference,
  "method-qda": methodQda,
  "method-ranking": methodRanking,
  "method-scoring": methodScoring,
  "method-sd": methodSd,
  "method-triangle": methodTriangle,
  "panel-forgotten-pin": panelForgottenPin,
  "panel-session": panelSession,
  "result-anova": resultAnova,
  "result-count": resultCount,
  "result-critical": resultCritical,
  "result-d-prime": resultDPrime,
  "result-friedman": resultFriedman,
  "result-interval": resultInterval,
  "result-matches": resultMatches,
  "result-orders": resultOrders,
  "result-p": resultP,
  "result-pairs": resultPairs,
  "result-part-worths": resultPartWorths,
  "result-pd": resultPd,
  "result-preference-scale": resultPreferenceScale,
  "result-responses": resultResponses,
  serving,
  "setup-adjectives": setupAdjectives,
  "setup-alpha": setupAlpha,
  "setup-attribute": setupAttribute,
  "setup-attributes": setupAttributes,
  "setup-codes": setupCodes,
  "setup-criterion": setupCriterion,
  "setup-effect": setupEffect,
  "setup-factors": setupFactors,
  "setup-name": setupName,
  "setup-no-preference": setupNoPreference,
  "setup-note": setupNote,
  "setup-order": setupOrder,
  "setup-pair-scale": setupPairScale,
  "setup-purpose": setupPurpose,
  "setup-reference": setupReference,
  "setup-samples": setupSamples,
  "setup-score-range": setupScoreRange,
  "setup-seed": setupSeed,
  "setup-sidedness": setupSidedness,
  "setup-similarity-limit": setupSimilarityLimit,
  "setup-target": setupTarget,
  "setup-variant": setupVariant,
};
