<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript refers to these resources by name, which the resource shrinker cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/beacon,@raw/chime,@raw/droplet,@raw/harp,@raw/marimba" />
