// Hosts the built VST3 for the JavaScript tests. Each line of standard input is a JSON command,
// and gets one line of JSON in reply. The first command loads the plugin. Optional fields:
//   parameters     values as text, by parameter name
//   isPlaying      whether the transport runs
//   tempoBpm       the host's tempo, or null for a host that gives none
//   panelScale     opens the panel in a window titled "Samam", at this display scale
//   renderSeconds  how much to render
//   hasAudio       adds `audio` to the reply: the left channel as 32-bit floats, in Base64
// The reply has the `notes` and the `peakLevel` of all rendering so far, and the `parameters`.

#include <iostream>
#include <thread>

#include "host/ScriptedHost.h"

namespace samam::plugin {
namespace {

constexpr int kMaxParameterNameLength = 64;

juce::var formatNote(const RecordedNote& note) {
  const juce::DynamicObject::Ptr json = new juce::DynamicObject();
  json->setProperty("frameIndex", static_cast<juce::int64>(note.startFrame));
  json->setProperty("noteNumber", note.noteNumber);
  json->setProperty("velocity", note.velocity);
  return json.get();
}

juce::String formatReply(const ScriptedHost& host, bool hasAudio) {
  juce::Array<juce::var> notes;
  for (const RecordedNote& note : host.notes) {
    notes.add(formatNote(note));
  }
  const juce::DynamicObject::Ptr parameters = new juce::DynamicObject();
  for (const juce::AudioProcessorParameter* parameter : host.getPlugin().getParameters()) {
    parameters->setProperty(parameter->getName(kMaxParameterNameLength),
                            parameter->getCurrentValueAsText());
  }
  const juce::DynamicObject::Ptr reply = new juce::DynamicObject();
  reply->setProperty("notes", notes);
  reply->setProperty("peakLevel", measurePeakLevel(host.audio));
  reply->setProperty("parameters", parameters.get());
  if (hasAudio) {
    const std::span audio(host.audio);
    reply->setProperty("audio", juce::Base64::toBase64(audio.data(), audio.size_bytes()));
  }
  return juce::JSON::toString(reply.get(), true);
}

class CommandRunner {
 public:
  juce::String runCommand(const juce::var& command) {
    if (!host_) {
      host_.emplace();
    }
    if (command.hasProperty("isPlaying")) {
      host_->transport.isPlaying = command["isPlaying"];
    }
    if (command.hasProperty("tempoBpm")) {
      setTempo(command["tempoBpm"]);
    }
    if (juce::DynamicObject* parameters = command["parameters"].getDynamicObject()) {
      for (const auto& [name, value] : parameters->getProperties()) {
        host_->setParameter(name.toString(), value.toString());
      }
    }
    const double renderSeconds = command["renderSeconds"];
    host_->renderFrames(std::llround(renderSeconds * host_->getPlugin().getSampleRate()));
    if (command.hasProperty("panelScale")) {
      openPanel(command["panelScale"]);
    }
    return formatReply(*host_, command["hasAudio"]);
  }

 private:
  void setTempo(const juce::var& tempoBpm) {
    host_->transport.reportsTempo = !tempoBpm.isVoid();
    if (!tempoBpm.isVoid()) {
      host_->transport.tempoBpm = tempoBpm;
    }
  }

  void openPanel(float scale) {
    juce::AudioProcessorEditor* editor = host_->getPlugin().createEditorIfNeeded();
    window_.emplace("Samam", false);
    window_->setUsingNativeTitleBar(true);
    window_->setContentOwned(editor, true);
    // A window that is created before it has its size can shrink again on a late X event.
    window_->addToDesktop();
    window_->setVisible(true);
    editor->setScaleFactor(scale);
  }

  std::optional<ScriptedHost> host_;
  std::optional<juce::ResizableWindow> window_;
};

}  // namespace
}  // namespace samam::plugin

int main() {
  const juce::ScopedJuceInitialiser_GUI juceInitialiser;
  samam::plugin::CommandRunner runner;
  std::thread inputThread([&] {
    for (std::string line; std::getline(std::cin, line);) {
      juce::MessageManager::callAsync([&runner, line] {
        std::cout << runner.runCommand(juce::JSON::parse(juce::String(line))) << std::endl;
      });
    }
    juce::MessageManager::getInstance()->stopDispatchLoop();
  });
  std::cout << "ready" << std::endl;
  juce::MessageManager::getInstance()->runDispatchLoop();
  inputThread.join();
}
