find_package(GTest REQUIRED)

add_library(samam_scripted_host STATIC)
samam_add_unit(samam_scripted_host host host/ScriptedHost.cpp)
target_include_directories(samam_scripted_host PUBLIC .)
target_link_libraries(samam_scripted_host PUBLIC samam_plugin_code)
get_target_property(VST3_BUNDLE_PATH Samam_VST3 JUCE_PLUGIN_ARTEFACT_FILE)
target_compile_definitions(samam_scripted_host PRIVATE SAMAM_VST3_PATH="${VST3_BUNDLE_PATH}")
add_dependencies(samam_scripted_host Samam_VST3)

add_executable(samam_host)
samam_add_unit(samam_host main host/Main.cpp)
target_link_libraries(samam_host PRIVATE samam_scripted_host)

add_executable(samam_plugin_tests)
samam_add_unit(samam_plugin_tests tests
  unit/AllocationTest.cpp
  unit/AudioOutputTest.cpp
  unit/HostLoopTest.cpp
  unit/HostSyncTest.cpp
  unit/Main.cpp
  unit/MidiOutputTest.cpp
  unit/PanelTest.cpp
  unit/ParametersTest.cpp
  unit/PreviewTest.cpp
  unit/RandomizeTest.cpp
  unit/RobustnessTest.cpp
  unit/SavedStateTest.cpp)
# Optimizing the assertions takes far longer than running them.
target_compile_options(samam_plugin_tests PRIVATE -O0)
target_link_libraries(samam_plugin_tests PRIVATE samam_scripted_host GTest::gmock)
