#pragma once

#include "editor/Badge.h"
#include "editor/BeatGrid.h"
#include "editor/CyclePosition.h"
#include "editor/HandView.h"
#include "editor/RecitationView.h"
#include "playback/Player.h"

namespace samam::plugin {

/// Shows what is playing: the hand, the recitation, the grid and the MIDI notes.
class CycleCard : public juce::Component {
 public:
  CycleCard();

  /// Repaints only the parts that changed.
  void showState(const PluginConfig& config, const PlayerSnapshot& snapshot);
  void paint(juce::Graphics& graphics) override;
  void resized() override;

 private:
  [[nodiscard]] BadgeContent describeRealignment() const;

  CyclePosition position_;
  HandView hand_{position_};
  RecitationView recitation_{position_};
  Badge realignment_{juce::Justification::centred};
  BeatGrid grid_{position_};
  Badge notes_{juce::Justification::centred};
};

}  // namespace samam::plugin
