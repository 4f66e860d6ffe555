// Asks Android's keyboard to learn nothing, so that it offers no panelist's words to the next.
// React Native has no prop for this flag, and its autoCorrect may turn Japanese conversion off.
const { withMainActivity } = require("expo/config-plugins");
const { insertCode } = require("./insert-code");

const code = `
    window.decorView.viewTreeObserver.addOnGlobalFocusChangeListener { _, focused ->
      if (focused is android.widget.EditText) {
        focused.imeOptions =
          focused.imeOptions or android.view.inputmethod.EditorInfo.IME_FLAG_NO_PERSONALIZED_LEARNING
      }
    }`;

module.exports = (config) =>
  withMainActivity(config, (activity) =>
    insertCode(activity, { tag: "private-keyboard", anchor: /super\.onCreate\(/, code }),
  );
