#include "editor/PluginEditor.h"
#include "unit/ProcessorFixture.h"

namespace samam::plugin {
namespace {

using ::testing::Contains;
using ::testing::HasSubstr;
using ::testing::Not;

template <typename Control>
std::vector<Control*> listVisibleControls(juce::Component& root) {
  std::vector<Control*> controls;
  if (auto* control = dynamic_cast<Control*>(&root)) {
    controls.push_back(control);
  }
  for (juce::Component* child : root.getChildren()) {
    if (child->isVisible()) {
      const std::vector<Control*> descendants = listVisibleControls<Control>(*child);
      controls.insert(controls.end(), descendants.begin(), descendants.end());
    }
  }
  return controls;
}

class Panel : public ProcessorFixture {
 protected:
  /// Renders a block, and returns the text of the badges that the panel then shows.
  std::vector<std::string> readBadges() {
    host_.renderBlock(512);
    editor_.refreshState();
    std::vector<std::string> texts;
    for (const Badge* badge : listVisibleControls<Badge>(editor_)) {
      texts.push_back(badge->getText().toStdString());
    }
    return texts;
  }

  /// Finds a control by the title that a screen reader announces.
  template <typename Control>
  Control& findControl(const juce::String& title) {
    for (Control* control : listVisibleControls<Control>(editor_)) {
      if (control->getTitle() == title) {
        return *control;
      }
    }
    throw std::runtime_error("No control has the title " + title.toStdString());
  }

  PluginEditor editor_{processor_};
};

TEST_F(Panel, ShowsTheTempoAndTheNotesWhileStopped) {
  EXPECT_THAT(readBadges(),
              ElementsAre("Stopped · 120 BPM", "MIDI out: syllables on C4 to D#4 · clicks on C3"));
}

TEST_F(Panel, ShowsAFractionalHostTempo) {
  host_.transport.isPlaying = true;
  host_.transport.tempoBpm = 97.5;

  EXPECT_THAT(readBadges(), Contains("Following host · 97.5 BPM"));
}

TEST_F(Panel, WarnsWhenTheHostGivesNoTempo) {
  host_.transport.reportsTempo = false;

  EXPECT_THAT(readBadges(), Contains("The host gives no tempo. Using the internal tempo."));
}

TEST_F(Panel, DoesNotWarnOfAMissingHostTempoWithTheInternalSource) {
  host_.transport.reportsTempo = false;
  host_.setParameter("Tempo source", "Internal");

  EXPECT_THAT(readBadges(), Not(Contains(HasSubstr("no tempo"))));
}

TEST_F(Panel, WarnsOfClicksBelowNote0) {
  host_.setParameter("Base note", "11");

  EXPECT_THAT(readBadges(), Contains("Clicks send no MIDI. Set the base note to 12 or higher."));
}

TEST_F(Panel, WarnsOfSyllablesAboveNote127) {
  host_.setParameter("Base note", "125");

  EXPECT_THAT(readBadges(),
              Contains("Some syllables send no MIDI. Set the base note to 124 or lower."));
}

TEST_F(Panel, DoesNotWarnOfSyllablesThatTheBeatCutsOff) {
  host_.setParameter("Base note", "124");
  host_.setParameter("Phrase length", "9");

  EXPECT_THAT(readBadges(), Contains("MIDI out: syllables on E9 to G9 · clicks on E8"));
}

TEST_F(Panel, ShowsWhenAContinuousPhraseRealigns) {
  host_.setParameter("Phrase mode", "Continuous");
  host_.setParameter("Phrase length", "3");

  EXPECT_THAT(readBadges(), Contains("Realigns in 3 cycles"));
}

TEST_F(Panel, UsesTheSingularForOneCycle) {
  host_.setParameter("Phrase mode", "Continuous");

  EXPECT_THAT(readBadges(), Contains("Realigns in 1 cycle"));
}

TEST_F(Panel, DisablesPreviewWhileTheHostPlays) {
  const auto& preview = findControl<juce::Button>("Preview");
  host_.transport.isPlaying = true;

  host_.renderBlock(512);
  editor_.refreshState();

  EXPECT_FALSE(preview.isEnabled());
}

TEST_F(Panel, SetsAParameterFromAMenu) {
  findControl<juce::ComboBox>("Phrase length").setText("13 syllables", juce::sendNotificationSync);

  EXPECT_EQ(host_.getParameter("Phrase length"), "13");
}

TEST_F(Panel, SetsAParameterFromASegment) {
  findControl<juce::Button>("Tabla").onClick();

  EXPECT_EQ(host_.getParameter("Sound"), "Tabla");
}

TEST_F(Panel, SetsAParameterFromASwitch) {
  findControl<juce::Button>("Drone").setToggleState(true, juce::sendNotificationSync);

  EXPECT_EQ(host_.getParameter("Drone"), "On");
}

TEST_F(Panel, SetsAParameterFromTextTypedOnASlider) {
  auto& slider = findControl<juce::Slider>("Base note");

  listVisibleControls<juce::Label>(slider)[0]->setText("f#2", juce::sendNotificationSync);

  EXPECT_EQ(host_.getParameter("Base note"), "42");
}

TEST_F(Panel, FollowsAutomation) {
  host_.setParameter("Nadai", "Sankirna");
  host_.setParameter("Speed", "2nd speed");

  EXPECT_EQ(findControl<juce::ComboBox>("Nadai").getText().toStdString(), "Sankirna · 9");
  EXPECT_TRUE(findControl<juce::Button>("2nd speed").getToggleState());
  EXPECT_FALSE(findControl<juce::Button>("1st speed").getToggleState());
}

TEST(HandPose, IsRaisedBeforeTheNextBeat) {
  const HandPose pose = loadHandShapes().getPose(Gesture::kClap, Gesture::kWave, 0.84F);

  EXPECT_FLOAT_EQ(pose.getLift(Gesture::kWave), 1);
}

TEST(HandPose, LandsInTheNextGestureOnTheBeat) {
  const HandPose pose = loadHandShapes().getPose(Gesture::kClap, Gesture::kWave, 1);

  EXPECT_FLOAT_EQ(pose.getLift(Gesture::kWave), 0);
  EXPECT_FLOAT_EQ(pose.getWeight(Gesture::kWave), 1);
}

}  // namespace
}  // namespace samam::plugin
