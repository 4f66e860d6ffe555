// An iPad's backup would carry the database to iCloud, and no Expo module can leave it out.
const { withAppDelegate } = require("expo/config-plugins");
const { insertCode } = require("./insert-code");

// Documents/SQLite is expo-sqlite's folder. The mark covers what is put into it later.
const code = `
    do {
      var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var marks = URLResourceValues()
      marks.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(marks)
    } catch {
      NSLog("The database could not be left out of backups: %@", error.localizedDescription)
    }`;

module.exports = (config) =>
  withAppDelegate(config, (delegate) =>
    insertCode(delegate, {
      tag: "no-cloud-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      code,
    }),
  );
