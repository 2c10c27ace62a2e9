#include "editor/ControlColumn.h"

#include "editor/Labels.h"

namespace samam::plugin {
namespace {

juce::String formatInteger(int value) { return juce::String(value); }

juce::String formatTala(int talaIndex) {
  const Tala& tala = getMusicData().talas[talaIndex];
  return joinLabels(tala.name, juce::String(tala.gestures.size()));
}

juce::String formatBaseNote(int noteNumber) {
  return joinLabels(juce::String(noteNumber), formatNoteName(noteNumber));
}

}  // namespace

ControlColumn::ControlColumn(PluginProcessor& processor)
    : processor_(processor),
      parameters_(processor.getPluginParameters()),
      tala_(parameters_.tala, formatTala),
      nadai_(parameters_.nadai,
             [this](int nadaiIndex) {
               return joinLabels(parameters_.nadai.getAllValueStrings()[nadaiIndex],
                                 juce::String(kNadais[nadaiIndex]));
             }),
      phraseLength_(parameters_.phraseLength,
                    [](int length) { return formatCount(length, "syllable"); }),
      clickLevel_(parameters_.clickLevel, "Click",
                  [](int level) { return level == 0 ? "Muted" : juce::String(level); }),
      dronePitch_(parameters_.dronePitch,
                  [this](int index) { return parameters_.dronePitch.getAllValueStrings()[index]; }),
      internalTempo_(parameters_.internalTempo, "Tempo", formatTempo),
      midiChannel_(parameters_.midiChannel, formatInteger),
      baseNote_(parameters_.baseNote, "Base note", formatBaseNote) {
  randomize_.setContent(Icon::kDice, "Randomize");
  randomize_.onClick = [this] { parameters_.randomizeValues(randomGenerator_); };
  preview_.onClick = [this] { processor_.setPreviewOn(!processor_.isPreviewOn()); };

  for (juce::Component* control : std::initializer_list<juce::Component*>{
           &tala_, &nadai_, &phraseLength_, &speed_, &phraseMode_, &sound_, &clickLevel_, &reverb_,
           &drone_, &dronePitch_, &tempoSource_, &internalTempo_, &midiChannel_, &baseNote_,
           &randomize_, &preview_}) {
    addAndMakeVisible(control);
  }
}

void ControlColumn::showState(const PluginConfig& config, const PlayerSnapshot& snapshot) {
  internalTempo_.setInUse(config.tempoSource == TempoSource::kInternal ||
                          snapshot.isHostTempoMissing);
  preview_.setEnabled(snapshot.status != PlayerStatus::kPlaying);
  if (processor_.isPreviewOn()) {
    preview_.setContent(Icon::kStop, "Stop preview");
  } else {
    preview_.setContent(Icon::kPlay, "Preview");
  }
}

void ControlColumn::resized() {
  constexpr int kRowHeight = 52;
  constexpr int kShortRowHeight = 44;
  constexpr int kGap = 8;

  juce::Rectangle<int> bounds = getLocalBounds();
  const auto takeRow = [&](int height) {
    return bounds.removeFromTop(height + kGap).withHeight(height);
  };
  const auto getLeftHalf = [](juce::Rectangle<int> row) {
    return row.removeFromLeft((row.getWidth() - kGap) / 2);
  };
  const auto getRightHalf = [](juce::Rectangle<int> row) {
    return row.removeFromRight((row.getWidth() - kGap) / 2);
  };
  const auto layOutPair = [&](juce::Rectangle<int> row, Component& left, Component& right) {
    left.setBounds(getLeftHalf(row));
    right.setBounds(getRightHalf(row));
  };
  const auto endGroup = [&] { bounds.removeFromTop(kGap); };

  layOutPair(takeRow(kRowHeight), tala_, nadai_);
  layOutPair(takeRow(kRowHeight), phraseLength_, speed_);
  phraseMode_.setBounds(takeRow(kShortRowHeight));
  endGroup();
  layOutPair(takeRow(kRowHeight), sound_, clickLevel_);
  const juce::Rectangle<int> droneRow = takeRow(kRowHeight);
  layOutPair(getLeftHalf(droneRow), reverb_, drone_);
  dronePitch_.setBounds(getRightHalf(droneRow));
  endGroup();
  layOutPair(takeRow(kRowHeight), tempoSource_, internalTempo_);
  layOutPair(takeRow(kRowHeight), midiChannel_, baseNote_);
  endGroup();
  layOutPair(bounds, randomize_, preview_);
}

}  // namespace samam::plugin
