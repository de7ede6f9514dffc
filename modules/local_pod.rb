module LocalPod
  IOS_VERSION = "15.5" # react-native-zip-archive needs it.

  # CocoaPods wants these even of a pod that is never published.
  def self.describe(spec, name, summary)
    spec.name = name
    spec.summary = summary
    spec.version = "1.0.0"
    spec.authors = "Longsheet"
    spec.homepage = "https://longsheet.invalid"
    spec.license = { :type => "Part of the app" }
    spec.source = { :git => "" }
    spec.platforms = { :ios => IOS_VERSION }
  end
end
