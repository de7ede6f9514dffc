<!-- The paths of src/assets/logo.svg, in the 72 units that an adaptive icon shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">

    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24 15h24a5 5 0 0 1 5 5v7H19v-7a5 5 0 0 1 5 -5z M19 30h10v7H19z M31.5 30H53v7H31.5z M19 39.5h10v7H19z M31.5 39.5H53v7H31.5z" />
        <path
            android:fillAlpha="0.8"
            android:fillColor="#FFFFFF"
            android:pathData="M19 49h10v7H19z M31.5 49H53v7H31.5z" />
        <path
            android:fillAlpha="0.58"
            android:fillColor="#FFFFFF"
            android:pathData="M19 58.5h10v7H19z M31.5 58.5H53v7H31.5z" />
        <path
            android:fillAlpha="0.36"
            android:fillColor="#FFFFFF"
            android:pathData="M19 68h10v7H19z M31.5 68H53v7H31.5z" />
    </group>
</vector>
